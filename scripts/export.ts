import { join } from 'node:path';
import { spawnExpo } from './expo';
import { preparePublicFolder } from './publicFolder';

preparePublicFolder(join(__dirname, '../public'));
spawnExpo(['export', ...process.argv.slice(2)]);
