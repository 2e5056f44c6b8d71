// A process that saves spots until it is killed, and prints the id of each save once it is confirmed.
import { writeSync } from 'node:fs';
import { openVault } from '@/services/storage/vault';
import { aSpot } from './records';

async function writeOn(round) {
  const vault = await openVault();
  for (let i = 0; i < 2000; i++) {
    const id = `${round}-${i}`;
    await vault.spots.save(aSpot({ id, notes: id.repeat(1000) }));
    writeSync(1, `${id}\n`);
  }
}

void writeOn(process.argv[2]);
