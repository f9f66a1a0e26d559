#!/usr/bin/env node
import { runCommandLine } from '../dist/cli/program.js';

await runCommandLine(process.argv);
