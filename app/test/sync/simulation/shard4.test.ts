import { playShard } from './shard';

describe('shard 4 of the sync simulation', () => playShard(4));
