export const videoStrings = {
  title: 'Videos',
  empty: { title: 'No videos yet', message: 'Free tutorials will appear here.' },
  play: (title: string) => `Play ${title}`,
  duration(seconds: number): string {
    const whole = Math.round(seconds);
    return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
  },
  place: (number: number, count: number) => `Tutorial ${number} of ${count}`,
  next: (title: string) => `Next: ${title}`,
  nextShort: 'Next tutorial',
  unplayable: { title: 'The video would not play', message: 'Check your connection, then try again.' },
} as const;
