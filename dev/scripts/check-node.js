// Plain JavaScript, because the other scripts are TypeScript, which older Node versions cannot load.
if (Number.parseInt(process.versions.node, 10) < 24) {
  console.error(`Node ${process.versions.node} is too old. Install Node 24 or later, then run npm ci again.`);
  process.exit(1);
}
