import { boomTruck } from './boomTruck';
import { latticeCrawler } from './latticeCrawler';
import { latticeTruck } from './latticeTruck';
import { roughTerrain } from './roughTerrain';

// The calculator opens on the first chart of the first crane.
export const craneModels = [roughTerrain, boomTruck, latticeCrawler, latticeTruck];
