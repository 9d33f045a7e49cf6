export {createBoothLookup, type BoothLookup} from './boothCodes';
export {createCircleSearch, type CircleSearch} from './circleSearch';
export {fold, foldWords} from './fold';
