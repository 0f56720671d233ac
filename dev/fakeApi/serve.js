import { createFakeApi } from './createFakeApi.js';

await createFakeApi().listen({ host: process.env.HOST, port: Number(process.env.PORT) });
