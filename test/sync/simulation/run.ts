import { simulate } from './simulate';

const firstSeed = Number(process.env.SYNC_SEED ?? 1);
const runs = Number(process.env.SYNC_RUNS ?? 200);

async function main() {
  let [edits, failed] = [0, 0];
  for (let seed = firstSeed; seed < firstSeed + runs; seed++) {
    try {
      edits += (await simulate(seed)).edits;
    } catch (error) {
      failed += 1;
      console.error(`SYNC_SEED=${seed} SYNC_RUNS=1:`, runs === 1 ? error : error.message);
    }
  }
  console.log(`${runs - failed} passed, ${failed} failed; ${edits} edits accounted for`);
  process.exitCode = failed ? 1 : 0;
}

void main();
