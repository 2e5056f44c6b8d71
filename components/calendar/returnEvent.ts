/** The stack has finished bringing the tabs back, and any dialog of the screen above has gone. */
export const RETURN_EVENT: 'transitionEnd' | 'focus' = 'transitionEnd';
