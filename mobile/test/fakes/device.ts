const BOOTED_AT = Date.parse('2020');

/** A phone that never sleeps: time that a test lets pass counts in full. */
export const getUptimeAsync = async (): Promise<number> => Date.now() - BOOTED_AT;
