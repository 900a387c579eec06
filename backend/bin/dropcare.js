#!/usr/bin/env node
import { program } from 'commander';

program.name('dropcare');
program
  .command('serve')
  .description('serve the API, its sockets and the web app')
  .action(async () => (await import('../src/operator/serve.js')).serve());

await program.parseAsync().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
