import { test } from 'vitest';
import { STORAGE_CONTRACT } from '../testing/storage-contract';
import { createMemoryStorage } from './memory-device';

test.each(Object.entries(STORAGE_CONTRACT))('memory %s', (_, holds) => holds(createMemoryStorage(), 'farm/'));
