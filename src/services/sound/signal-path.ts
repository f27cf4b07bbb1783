import type { Translator } from '@/i18n';
import { formatDsdName, getCodecName, isDsdCodec } from '@/lib/format-badge';
import { joinDetails } from '@/lib/join-details';
import type { SignalFormat } from '@/ports/audio-engine';
import type { AudioRoute } from '@/ports/audio-route';
import { formatParameter } from '../equalizer/format-equalizer';
import type { DsdDecision } from './dsd-decision';
import type { ReplayGain } from './replay-gain';

export interface SignalPathInput {
  format: SignalFormat;
  dsdDecision: DsdDecision | null;
  replayGain: ReplayGain;
  /** `null` while the equalizer is off. */
  equalizerSummary: string | null;
  route: AudioRoute | null;
}

export interface SignalStage {
  type: 'file' | 'dsd' | 'replayGain' | 'equalizer' | 'channelMix' | 'resampling' | 'output';
  title: string;
  detail: string;
  /** What the stage does to the samples. */
  effect: 'carries' | 'inactive' | 'processes' | 'converts';
}

export interface SignalPath {
  stages: SignalStage[];
  /** `bitPerfect` needs the platform's confirmation. `unaltered` speaks for the engine only. */
  verdict: 'bitPerfect' | 'unaltered' | 'processed' | 'converted';
}

function formatRate(sampleRate: number, { formatNumber }: Translator): string {
  const [value, unit] = sampleRate >= 1e6 ? [sampleRate / 1e6, 'MHz'] : [sampleRate / 1e3, 'kHz'];
  const fractionDigitCount = String(value).split('.')[1]?.length ?? 0;
  return `${formatNumber(value, fractionDigitCount)}\u00a0${unit}`;
}

function formatChannels(channelCount: number, { translate }: Translator): string {
  if (channelCount > 2) return translate('sound.path.channels', { count: channelCount });
  return translate(channelCount === 1 ? 'sound.path.mono' : 'sound.path.stereo');
}

function describeFile({ format }: SignalPathInput, translator: Translator): SignalStage {
  const { translate } = translator;
  const { container, codec, sampleRate, bitDepth, channelCount } = format.source;
  const pcmResolution =
    bitDepth === null
      ? translate('sound.path.lossy')
      : translate('sound.path.bitDepth', { bitDepth });
  const encoding = isDsdCodec(codec)
    ? joinDetails(container.toUpperCase(), codec === 'dst' && 'DST', formatDsdName(sampleRate))
    : joinDetails(getCodecName(codec), pcmResolution);
  return {
    type: 'file',
    title: translate('sound.path.file'),
    detail: joinDetails(
      encoding,
      formatRate(sampleRate, translator),
      formatChannels(channelCount, translator),
    ),
    effect: 'carries',
  };
}

function describeDsd(
  { format, dsdDecision }: SignalPathInput,
  translator: Translator,
): SignalStage | null {
  if (!isDsdCodec(format.source.codec)) return null;
  const { translate } = translator;
  const rate = formatRate(format.decodedSampleRate, translator);
  if (format.isDop) {
    const detail = translate('sound.path.dopCarrier', { rate });
    return { type: 'dsd', title: translate('sound.path.dop'), detail, effect: 'carries' };
  }
  const reason = dsdDecision === 'dop' ? 'outputRefused' : dsdDecision;
  return {
    type: 'dsd',
    title: translate('sound.path.dsdToPcm'),
    detail: joinDetails(rate, reason !== null && translate(`sound.path.fallbackReasons.${reason}`)),
    effect: 'converts',
  };
}

function describeReplayGain(
  { format, replayGain }: SignalPathInput,
  translator: Translator,
): SignalStage {
  const { translate } = translator;
  const { source, linearGain, isPeakLimited } = replayGain;
  const stage = { type: 'replayGain', title: translate('sound.replayGain.title') } as const;
  if (source === 'off')
    return { ...stage, detail: translate('sound.path.off'), effect: 'inactive' };
  if (format.isDop)
    return { ...stage, detail: translate('sound.path.bypassed'), effect: 'inactive' };
  return {
    ...stage,
    detail: joinDetails(
      translate(source === 'untagged' ? 'sound.path.untagged' : `sound.replayGain.modes.${source}`),
      formatParameter('gainDb', 20 * Math.log10(linearGain), translator),
      isPeakLimited && translate('sound.path.peakLimited'),
    ),
    effect: linearGain === 1 ? 'inactive' : 'processes',
  };
}

function describeEqualizer(
  { format, equalizerSummary }: SignalPathInput,
  { translate }: Translator,
): SignalStage {
  const stage = { type: 'equalizer', title: translate('sound.path.equalizer') } as const;
  if (equalizerSummary === null) {
    return { ...stage, detail: translate('sound.path.off'), effect: 'inactive' };
  }
  return format.isDop
    ? { ...stage, detail: translate('sound.path.bypassed'), effect: 'inactive' }
    : { ...stage, detail: equalizerSummary, effect: 'processes' };
}

function describeChannelMix(
  { format }: SignalPathInput,
  translator: Translator,
): SignalStage | null {
  const channelCounts = [format.source.channelCount, format.outputChannelCount];
  if (format.source.channelCount === format.outputChannelCount) return null;
  return {
    type: 'channelMix',
    title: translator.translate('sound.path.channelMix'),
    detail: channelCounts.map((count) => formatChannels(count, translator)).join(' → '),
    // Mono is copied to both sides.
    effect: format.source.channelCount === 1 ? 'carries' : 'converts',
  };
}

function describeResampling(
  { format }: SignalPathInput,
  translator: Translator,
): SignalStage | null {
  const sampleRates = [format.decodedSampleRate, format.outputSampleRate];
  if (format.decodedSampleRate === format.outputSampleRate) return null;
  return {
    type: 'resampling',
    title: translator.translate('sound.path.resampling'),
    detail: sampleRates.map((sampleRate) => formatRate(sampleRate, translator)).join(' → '),
    effect: 'converts',
  };
}

function describeOutput({ format, route }: SignalPathInput, translator: Translator): SignalStage {
  const { translate } = translator;
  const hardwareRate = route?.sampleRate ?? format.outputSampleRate;
  const isSystemResampling = hardwareRate !== format.outputSampleRate;
  const isBluetooth = route?.kind === 'bluetooth';
  const isResampled = isSystemResampling || format.decodedSampleRate !== format.outputSampleRate;
  const routeName = route?.kind === 'speaker' ? translate('sound.path.speaker') : route?.name;
  return {
    type: 'output',
    title: routeName || translate('sound.path.output'),
    detail: joinDetails(
      formatRate(format.outputSampleRate, translator),
      !isResampled && translate('sound.path.notResampled'),
      isSystemResampling &&
        translate('sound.path.systemResamples', { rate: formatRate(hardwareRate, translator) }),
      isBluetooth && translate('sound.path.bluetooth'),
      route?.isBitPerfect && translate('sound.path.bitPerfectMixer'),
    ),
    effect: isSystemResampling || isBluetooth ? 'converts' : 'carries',
  };
}

/** Describes each stage between the file and the output, from what the engine and the route report. */
export function describeSignalPath(input: SignalPathInput, translator: Translator): SignalPath {
  const stages = [
    describeFile,
    describeDsd,
    describeChannelMix,
    describeResampling,
    describeReplayGain,
    describeEqualizer,
    describeOutput,
  ].flatMap((describeStage) => describeStage(input, translator) ?? []);

  const effects = stages.map((stage) => stage.effect);
  if (effects.includes('converts')) return { stages, verdict: 'converted' };
  if (effects.includes('processes')) return { stages, verdict: 'processed' };
  return { stages, verdict: input.route?.isBitPerfect ? 'bitPerfect' : 'unaltered' };
}
