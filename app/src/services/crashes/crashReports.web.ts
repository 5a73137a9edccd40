/** A browser sends no crash reports. */
export const startCrashReports = async () => null;

export const reportCrash = async () => {};
