export const messageOf = (error: unknown): string => (error as Partial<Error> | null)?.message ?? String(error);
