const initialiseCanvasKit = require("canvaskit-wasm/bin/full/canvaskit");

module.exports = async () => {
  global.CanvasKit = await initialiseCanvasKit();
};
