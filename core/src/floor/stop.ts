import type {Booth, Place} from '../contract/catalogue';
import type {Sliced} from '../warming';
import type {Spot} from './cells';
import type {Terminus} from './frontier';
import type {Plan} from './plan';
import {
  growTree,
  readLine,
  reversed,
  searchLine,
  type TautLine,
  type WayTree,
} from './shortest';
import {spotsAt} from './spots';

/** A booth or place, as somewhere to walk to. */
export class Stop {
  readonly spots: Spot[];
  private tree: WayTree | undefined;
  private sighted: Terminus[] | undefined;

  constructor(
    readonly plan: Plan,
    item: Booth | Place,
  ) {
    this.spots = spotsAt(plan, item);
  }

  /** Works out the ways from here to everywhere, so that no later walk here needs a search. */
  *learnWays(): Sliced<void> {
    this.tree = yield* growTree(this.plan.graph, this.termini);
  }

  /** Whether a walk joins the two without leaving their hall. */
  sharesFloorWith({plan, spots}: Stop): boolean {
    return (
      this.plan === plan &&
      this.spots.some(mine =>
        spots.some(theirs => mine.cell.region === theirs.cell.region),
      )
    );
  }

  lineTo(other: Stop): TautLine | undefined {
    if (!this.sharesFloorWith(other)) {
      return undefined;
    }
    if (this.tree) {
      return readLine(this.tree, this.termini, other.termini);
    }
    if (other.tree) {
      const back = other.lineTo(this);
      return back && reversed(back);
    }
    return searchLine(this.plan.graph, this.termini, other.termini);
  }

  private get termini(): Terminus[] {
    const {graph} = this.plan;
    this.sighted ??= this.spots.map(spot => ({
      spot,
      sees: graph.seenFrom(spot),
    }));
    return this.sighted;
  }
}
