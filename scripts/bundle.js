const fs = require("node:fs");
const path = require("node:path");
const { buildSync } = require("esbuild");

const root = path.join(__dirname, "..");

/** Bundles a script that imports the app's source, for Node. Gives the bundle's path. */
function bundleForNode(entry, alias = {}) {
  const outfile = path.join(root, ".cache", "node", path.basename(entry));
  const { outputFiles } = buildSync({
    absWorkingDir: root,
    entryPoints: [entry],
    bundle: true,
    minify: true,
    platform: "node",
    external: ["sql.js"],
    alias,
    write: false,
  });
  // Renamed into place, so that runs side by side never load half a file.
  fs.mkdirSync(path.dirname(outfile), { recursive: true });
  fs.writeFileSync(`${outfile}.${process.pid}`, outputFiles[0].contents);
  fs.renameSync(`${outfile}.${process.pid}`, outfile);
  return outfile;
}

module.exports = { bundleForNode };

// node scripts/bundle.js SCRIPT [ARGUMENTS] bundles the script and runs it.
if (require.main === module) require(bundleForNode(process.argv.splice(2, 1)[0]));
