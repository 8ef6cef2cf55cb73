// Plain JavaScript, because the versions of Node that it turns away can't run TypeScript.
const OLDEST_NODE = 24;

if (parseInt(process.versions.node) < OLDEST_NODE) {
  console.error(
    `This project needs Node ${OLDEST_NODE} or newer, and this is Node ${process.versions.node}. ` +
      'Get it from https://nodejs.org and try again.',
  );
  process.exit(1);
}
