import fc from 'fast-check';

// A fixed seed keeps every run the same. Set FUZZ_SEED to look further.
fc.configureGlobal({ seed: Number(process.env.FUZZ_SEED ?? 20270106) });
