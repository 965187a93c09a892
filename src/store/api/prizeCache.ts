/** Writes a drop or a draw into every cached response that shows it, without a request. */
import type { StoreThunk } from '../rootReducer';
import { api, updateHome } from './cacheTags';
import type { PlayerDraw, PlayerDrop, PublicDraw, PublicDrop } from './generatedApi';

/** The `fixedCacheKey` of the mutation that grabs a drop. */
export function getGrabCacheKey(dropId: string): string {
  return `grabDrop:${dropId}`;
}

export function cacheDrop(drop: PublicDrop | PlayerDrop): StoreThunk<void> {
  return (dispatch, getState) => {
    // The event of a grab can precede its response, and would show "All gone" for the last unit.
    if (api.endpoints.grabDrop.select(getGrabCacheKey(drop.id))(getState()).isLoading) {
      return;
    }
    dispatch(updateHome(home => upsertDrop(home.drops, drop)));
    dispatch(
      api.util.updateQueryData('listDrops', undefined, list => upsertDrop(list.items, drop)),
    );
  };
}

export function cacheDraw(draw: PublicDraw | PlayerDraw): StoreThunk<void> {
  return dispatch => {
    dispatch(
      api.util.updateQueryData('getDraw', { id: draw.id }, cachedDraw =>
        mergeDraw(cachedDraw, draw),
      ),
    );
    if (draw.endedAt === null) {
      dispatch(
        api.util.updateQueryData('listDraws', undefined, list => upsertDraw(list.items, draw)),
      );
    } else {
      // The draw moves from the current list to the past draws.
      dispatch(api.util.invalidateTags(['draws']));
    }
  };
}

function countGrabs({ quantity, remaining }: PublicDrop): number {
  return quantity - remaining;
}

function upsertDrop(cachedDrops: PlayerDrop[], drop: PublicDrop): void {
  const cachedDrop = cachedDrops.find(({ id }) => id === drop.id);
  if (cachedDrop === undefined) {
    cachedDrops.push({ isGrabbed: false, ...drop });
    cachedDrops.sort((first, second) => Date.parse(first.opensAt) - Date.parse(second.opensAt));
    return;
  }
  // Events from different server processes can arrive out of order, and a grab is never undone.
  const grabCount = Math.max(countGrabs(cachedDrop), countGrabs(drop));
  Object.assign(cachedDrop, drop, { remaining: drop.quantity - grabCount });
}

function upsertDraw(cachedDraws: PlayerDraw[], draw: PublicDraw): void {
  const cachedDraw = cachedDraws.find(({ id }) => id === draw.id);
  if (cachedDraw === undefined) {
    cachedDraws.push({ ownEntryCount: 0, ownNumbers: [], ...draw });
  } else {
    mergeDraw(cachedDraw, draw);
  }
}

/** A draw that has ended is final, so an out-of-order event cannot change it. */
function mergeDraw(cachedDraw: PlayerDraw, draw: PublicDraw): void {
  if (cachedDraw.endedAt === null) {
    Object.assign(cachedDraw, draw);
  }
}
