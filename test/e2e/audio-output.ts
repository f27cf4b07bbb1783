import { getAppFrame } from '../../dev/preview/automation/app-driver';

/** Runs in the page. Attaches an analyser to whatever node is connected to the loudspeaker. */
export function installOutputTap() {
  const { connect } = AudioNode.prototype;
  AudioNode.prototype.connect = function (destination, ...indices) {
    if (destination instanceof AudioDestinationNode) {
      window.outputAnalyser = new AnalyserNode(this.context, {
        fftSize: 8192,
        smoothingTimeConstant: 0,
      });
      connect.call(this, window.outputAnalyser);
    }
    return connect.call(this, destination, ...indices);
  };
}

/** Measures the last 8,192 frames at the page's audio output. Returns `null` before any stream. */
export function measureOutput(page) {
  return getAppFrame(page).evaluate(() => {
    const analyser = window.outputAnalyser;
    if (!analyser) return null;
    const samples = new Float32Array(analyser.fftSize);
    const spectrum = new Float32Array(analyser.frequencyBinCount);
    analyser.getFloatTimeDomainData(samples);
    analyser.getFloatFrequencyData(spectrum);
    const { sampleRate } = analyser.context;
    return {
      sampleRate,
      peakAmplitude: Math.max(...samples.map(Math.abs)),
      dominantFrequencyHz:
        (spectrum.indexOf(Math.max(...spectrum)) * sampleRate) / analyser.fftSize,
    };
  });
}
