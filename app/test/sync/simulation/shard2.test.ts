import { playShard } from './shard';

describe('shard 2 of the sync simulation', () => playShard(2));
