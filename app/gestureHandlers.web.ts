// A browser keeps the compiled form only of what runs at launch. Left until the map is first opened,
// these would be compiled anew each time, while its markers wait.
import 'react-native-gesture-handler/lib/module/RNGestureHandlerModule';
import 'react-native-gesture-handler/lib/module/web/Gestures';
import 'react-native-gesture-handler/lib/module/web/tools/GestureHandlerWebDelegate';
import 'react-native-gesture-handler/lib/module/handlers/gestures/GestureDetector';
import 'react-native-gesture-handler/lib/module/handlers/gestures/gestureObjects';
