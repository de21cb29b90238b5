import { IANAZone } from 'luxon';

export const DAY_MS = 24 * 60 * 60 * 1000;

/** Luxon calls Intl for every offset, which is a native call under Hermes. This calls it once per day. */
export class CachedZone extends IANAZone {
  private readonly offsetsByDayIndex = new Map<number, number>();

  override offset(timestampMs: number): number {
    const dayIndex = Math.floor(timestampMs / DAY_MS);
    const startOffset = this.getStartOffset(dayIndex);
    const hasTransition = startOffset !== this.getStartOffset(dayIndex + 1);
    return hasTransition ? super.offset(timestampMs) : startOffset;
  }

  private getStartOffset(dayIndex: number): number {
    const offset = this.offsetsByDayIndex.get(dayIndex) ?? super.offset(dayIndex * DAY_MS);
    this.offsetsByDayIndex.set(dayIndex, offset);
    return offset;
  }
}
