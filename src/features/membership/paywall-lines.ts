export const ASLEEP_LINE = 'Zzz… I’m keeping your list safe.';
export const AWAKE_LINE = 'Small steps are my favorite kind.';
export const WAKE_UP_LINE = 'Big stretch… there you are!';
export const MEMBER_LINE = 'You and me. I like the sound of that.';
