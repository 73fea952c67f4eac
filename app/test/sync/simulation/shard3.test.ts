import { playShard } from './shard';

describe('shard 3 of the sync simulation', () => playShard(3));
