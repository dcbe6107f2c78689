import 'expo-router/testing-library';

// The real sheet closes only after a layout pass, which Jest lacks, and the library's own mock is
// always open. The Playwright flows use the real one.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./fakes/bottomSheet'));
