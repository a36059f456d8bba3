export type ReminderWording = { title: string; body: string };

export type ReminderPermission = "granted" | "denied" | "unsupported";
