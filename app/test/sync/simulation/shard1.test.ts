import { playShard } from './shard';

describe('shard 1 of the sync simulation', () => playShard(1));
