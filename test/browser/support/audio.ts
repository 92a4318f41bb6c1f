/** Keeps a reference to the latest audio element, which the player never adds to the document. */
export function recordAudioElements(page) {
  return page.addInitScript(() => {
    window.Audio = new Proxy(Audio, {
      construct(target, parameters) {
        return (window.latestAudio = new target(...parameters));
      },
    });
  });
}

export function getAudioState(page) {
  return page.evaluate(() => {
    const { currentTime = 0, paused, playbackRate, played, src } = window.latestAudio ?? {};
    return {
      currentTime,
      paused,
      playbackRate,
      src,
      firstPlayedSec: played?.length ? played.start(0) : null,
    };
  });
}
