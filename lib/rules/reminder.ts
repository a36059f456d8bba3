/** `time` is HH:MM. */
export type Reminder = { time: string; title: string; body: string };

export type ReminderOutcome = "set" | "denied" | "unsupported";
