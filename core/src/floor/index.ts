export {mainEntrance} from './doors';
export {unreachableBooths} from './reach';
export {
  createRouteFinder,
  walkMinutes,
  type RouteFinder,
  type Walk,
  type WalkLeg,
} from './routeFinder';
