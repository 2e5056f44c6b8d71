import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Confirm } from '../Confirm';

type Props = {
  /** Whether leaving would lose something. */
  when: boolean;
  /** Asked at the moment of leaving, so that a save need not be drawn before its screen can go. */
  unless?: () => boolean;
  /** Keeps the screen open with no question, as while it saves. */
  hold?: boolean;
  title: string;
  text: string;
  stay: string;
};

/** Asks before its screen is left, whether by a button, a swipe or the system's Back. */
export function LeaveQuestion({
  when,
  unless,
  hold,
  title,
  text,
  stay,
}: Props): ReactElement | null {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data }) => {
    if (unless?.()) navigation.dispatch(data.action);
    else if (!hold) setLeaving(data.action);
  });
  return (
    leaving && (
      <Confirm
        title={title}
        text={text}
        yes="Discard"
        no={stay}
        onYes={async () => {
          setLeaving(null);
          navigation.dispatch(leaving);
        }}
        onNo={() => setLeaving(null)}
      />
    )
  );
}
