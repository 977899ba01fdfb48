export const watchReminders = () => () => () => {};
