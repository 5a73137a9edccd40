import { defineConfig } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';

const isLong = ({ moduleId }: TestSpecification) =>
  Number(/\/(twoPhones|process|fourteenMonths)\.test/.test(moduleId));

/** A long file that started last would leave the other cores idle. */
class LongFirst extends BaseSequencer {
  override async sort(files: TestSpecification[]) {
    return (await super.sort(files)).sort((a, b) => isLong(b) - isLong(a));
  }
}

export default defineConfig({
  test: {
    include: ['{core,server,import-page,e2e}/**/*.test.ts'],
    maxWorkers: '100%',
    // Loading the server and compiling the embedded database take seconds, so
    // a worker keeps its modules from one file to the next.
    isolate: false,
    setupFiles: 'server/test/eachFile.ts',
    sequence: { sequencer: LongFirst },
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
