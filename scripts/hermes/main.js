// Runs before the app's bundle, and leaves `runJourney` to be called after it. SETUP is a global
// from program.mjs: the platform, the journey's name, and what that journey is given.
import {calculators} from './journeys/calculators';
import {editing} from './journeys/editing';
import {references} from './journeys/references';
import {relaunch, saving} from './journeys/saving';
import {shell} from './journeys/shell';

globalThis.runJourney = {shell, editing, calculators, saving, relaunch, references}[SETUP.journey];
