export const videoStrings = {
  title: 'Videos',
  empty: { title: 'No videos yet', message: 'Free tutorials will appear here.' },
  play: (title: string) => `Play ${title}`,
  duration(seconds: number): string {
    const whole = Math.round(seconds);
    return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
  },
  unplayable: 'The video would not play. Check your connection, then try again.',
} as const;
