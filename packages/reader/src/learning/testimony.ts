/** Holds saved tickets against each other. Where two give the same print to different fields, one was saved wrong or the form has changed. */
import type { SavedTicket } from '@grain/ledger';
import type { FieldName } from '../reading';
import type { Strip } from '../text/strips';
import type { Overlay } from './know-form';
import { isProven, isSameSpot, locate, type Spot } from './locate';

interface Disputes {
  /** The lessons that both another ticket and the paper's labels gainsay. None of what they say is used. */
  discredited: Overlay[];
  /** The fields that are never sure on the lessons' word. */
  disputed: FieldName[];
}

export interface Testimony extends Pick<Disputes, 'disputed'> {
  overlays: Overlay[];
  spots: Map<FieldName, Spot[]>;
  /** The buyer's tickets. Those that are known to be on this form come first. */
  own: SavedTicket[];
}

interface Claim {
  field: FieldName;
  spot: Spot;
}

function overlaysOf({ spot }: Claim): Overlay[] {
  return spot.lessons.map(({ overlay }) => overlay);
}

/** A ticket that gave the print to both fields had the same figure in each, and takes no side. */
function clash(a: Claim, b: Claim): boolean {
  return isSameSpot(a.spot.span, b.spot.span) && !overlaysOf(a).some((each) => overlaysOf(b).includes(each));
}

/** `overlays` are newest first. */
function disputesAmong(
  spots: ReadonlyMap<FieldName, readonly Spot[]>,
  overlays: readonly Overlay[],
): Disputes {
  const claims = [...spots].flatMap(([field, some]) => some.map((spot) => ({ field, spot })));
  const clashes = claims.flatMap((claim) =>
    claims
      .filter((rival) => rival.field !== claim.field && clash(claim, rival))
      .map((rival) => ({ claim, rival })),
  );
  const ages = (claim: Claim): number[] => overlaysOf(claim).map((overlay) => overlays.indexOf(overlay));
  const supersedes = (claim: Claim, rival: Claim): boolean =>
    ages(claim).length > 1 && Math.max(...ages(claim)) < Math.min(...ages(rival));
  const isDiscredited = (overlay: Overlay): boolean => {
    const own = clashes.filter(({ claim }) => overlaysOf(claim).includes(overlay));
    const lost = own.filter(({ rival }) => isProven(rival.spot));
    // One clash may be a figure that the paper happens to repeat.
    return lost.length > 1 && !own.some(({ claim }) => isProven(claim.spot));
  };
  return {
    discredited: overlays.filter(isDiscredited),
    disputed: clashes
      .filter(({ claim, rival }) => !supersedes(claim, rival) && !supersedes(rival, claim))
      .map(({ claim }) => claim.field),
  };
}

/** What the saved tickets that can be believed say of this page. */
export function testimonyOf(
  laidOn: readonly Overlay[],
  strips: readonly Strip[],
  saved: readonly SavedTicket[],
): Testimony {
  const claimed = locate(laidOn, strips);
  const { discredited, disputed } = disputesAmong(claimed, laidOn);
  const overlays = laidOn.filter((overlay) => !discredited.includes(overlay));
  const taught = overlays.map((overlay) => overlay.taught);
  const others = saved.filter(
    (ticket) =>
      taught.some(({ buyer }) => buyer === ticket.buyer) && laidOn.every((each) => each.taught !== ticket),
  );
  const spots = discredited.length > 0 ? locate(overlays, strips) : claimed;
  return { overlays, spots, own: [...taught, ...others], disputed };
}
