// The demo's OIDC provider in a process of its own, since Jest cannot load it.
import {startDemoProvider} from '../../server/src/demo/provider.ts';

const {oidc} = await startDemoProvider([
  {subject: 'mali', name: 'Mali', email: 'mali@example.com'},
]);
process.send(oidc.issuer);
process.on('disconnect', () => process.exit());
