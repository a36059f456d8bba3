// An imported pack file stands for its own path, where Metro would give an asset's number.
module.exports = { process: (_, path) => ({ code: `module.exports = ${JSON.stringify(path)};` }) };
