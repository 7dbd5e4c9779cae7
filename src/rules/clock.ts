export type PartOfDay = 'morning' | 'afternoon' | 'evening' | 'night';

export function partOfDay(time: Date): PartOfDay {
  const hour = time.getHours();
  if (hour < 5) return 'night';
  if (hour < 12) return 'morning';
  if (hour < 18) return 'afternoon';
  return hour < 22 ? 'evening' : 'night';
}

/** The time as a wall clock shows it, with no AM or PM. */
export function clockFace(time: Date, uses24HourClock: boolean): string {
  const twelveHour = time.getHours() % 12 || 12;
  const hour = uses24HourClock ? time.getHours() : twelveHour;
  const minutes = String(time.getMinutes()).padStart(2, '0');
  return `${hour}:${minutes}`;
}

export function recentDay(time: Date, now: Date): 'today' | 'yesterday' | null {
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  if (time.toDateString() === now.toDateString()) return 'today';
  if (time.toDateString() === yesterday.toDateString()) return 'yesterday';
  return null;
}
