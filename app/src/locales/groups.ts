export {circles} from './circles';
export {common} from './common';
export {failures} from './failures';
export {home} from './home';
export {privacy} from './privacy';
export {queue} from './queue';
export {welcome} from './welcome';
