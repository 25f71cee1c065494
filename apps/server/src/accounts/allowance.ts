import { millisecondsInDay } from 'date-fns/constants';
import { tooFast } from '../http/api-error';
import { DAILY_BYTES } from '../limits';

type Kind = keyof typeof DAILY_BYTES;

const WORDS: Record<Kind, string> = {
  photos: 'photos',
  replacedPhotos: 'retaken photos',
  history: 'records',
  edits: 'changes',
};

/**
 * What each account has made this process store today, so that no one account can fill the disk. The write that
 * passes a limit goes through, and the next waits for midnight UTC. A device keeps its work meanwhile.
 */
export class Allowances {
  private readonly spent = new Map<string, number>();
  private day = 0;

  refuseIfSpent(userId: string, kinds: Kind[], now: number): void {
    const day = Math.floor(now / millisecondsInDay);
    if (day !== this.day) this.spent.clear();
    this.day = day;
    const kind = kinds.find((each) => (this.spent.get(`${each} ${userId}`) ?? 0) >= DAILY_BYTES[each]);
    if (!kind) return;
    const seconds = Math.ceil(((day + 1) * millisecondsInDay - now) / 1000);
    throw tooFast(
      `This account has sent a day's limit of ${WORDS[kind]}. More can be sent tomorrow.`,
      seconds,
    );
  }

  spend(userId: string, bytes: Partial<Record<Kind, number>>): void {
    for (const [kind, count] of Object.entries(bytes)) {
      this.spent.set(`${kind} ${userId}`, (this.spent.get(`${kind} ${userId}`) ?? 0) + count);
    }
  }
}
