import { useTestServer } from '../server';

// The usual stand-in builds meshes for every account that is linked, which takes seconds.
const scannerSourceFor = () => ({ listNew: async () => [] });

export const useTrialServer = () => useTestServer({ parts: { scannerSourceFor } });
