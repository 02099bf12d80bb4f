import { METRO_PORT } from './ports';
import { startExpo } from './startExpo';

console.log(`Metro, for a development build on a phone: http://localhost:${METRO_PORT}`);
startExpo(['--dev-client', '--port', String(METRO_PORT)]);
