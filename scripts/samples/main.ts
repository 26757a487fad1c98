import { writeFileSync } from 'node:fs';
import { LANTERNS } from './lanterns';
import { toMidi } from './toMidi';
import { VIA_DEL_PORTO } from './viaDelPorto';

for (const score of [LANTERNS, VIA_DEL_PORTO]) {
  writeFileSync(`assets/samples/${score.fileName}`, toMidi(score));
}
