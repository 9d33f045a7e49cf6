import type {Catalogue, Circle} from '../contract/catalogue';
import {eachInSlices, prepare, type Sliced, type Warmable} from '../warming';
import {inBoothOrder} from './boothOrder';
import {fold, literal} from './fold';
import {hanForms} from './han';
import {match} from './match';
import {Rank, Ranking} from './ranking';
import {indexCircles, type SearchIndex} from './terms';

/** Anything longer was pasted by mistake. */
const LONGEST_QUERY = 200;

/** Running these makes the engine compile each matcher, and wanakana build its table. */
const REHEARSAL = ['kitsune', 'きつね', '狐狸', 'น้ำ a1'];

export interface CircleSearch extends Warmable {
  (query: string): Circle[];
}

function find(index: SearchIndex, query: string): Circle[] {
  const rank = (typed: string) => {
    const ranking = new Ranking(index.circles.length);
    match(index, typed, ranking);
    return ranking;
  };
  const ranking = rank(query);
  const words = query.split(/[\s,、，]+/);
  if (words.length > 1 && ranking.best < Rank.WholeCode) {
    ranking.addCommon([...new Set(words)].filter(fold).map(rank));
  }
  return ranking.pickFrom(index.circles);
}

/** Searches names, readings, booth codes and tags, best first. A blank query gives every Circle. */
export function createCircleSearch({
  circles,
  booths,
}: Pick<Catalogue, 'circles' | 'booths'>): CircleSearch {
  const ordered = prepare(inBoothOrder(circles, booths));
  const index = prepare(buildIndex());

  function* buildIndex(): Sliced<SearchIndex> {
    return yield* indexCircles(yield* ordered.slices(), booths);
  }

  function* warmUp(): Sliced<void> {
    yield* ordered.slices();
    yield* hanForms.slices();
    const built = yield* index.slices();
    yield* eachInSlices(REHEARSAL, 1, query => find(built, query));
  }

  const search = (query: string) => {
    const typed = query.trim().slice(0, LONGEST_QUERY);
    return literal(typed) ? find(index.get(), typed) : ordered.get().slice();
  };
  return Object.assign(search, {warm: prepare(warmUp()).warm});
}
