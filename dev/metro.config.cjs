const { cpSync } = require("node:fs");
const path = require("node:path");

// pdf.js is an ES module with a worker, so the browser loads it from public/ as it is published.
for (const fileName of ["pdf.min.mjs", "pdf.worker.min.mjs"]) {
  cpSync(
    require.resolve(`pdfjs-dist/legacy/build/${fileName}`),
    path.join(__dirname, "public/vendor", fileName),
  );
}

const config = require("@foyer/client/createMetroConfig")(__dirname);
config.resolver.assetExts.push("wasm");

module.exports = config;
