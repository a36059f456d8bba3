// Runs in the page. It stands in for the browser's speech engine, so that a test decides when an utterance ends.
const voice = { voiceURI: "test-voice", lang: "en-GB", name: "Test", localService: true };
const spoken = [];
let current;

window.SpeechSynthesisUtterance = class {};
Object.defineProperty(window, "speechSynthesis", {
  value: {
    getVoices: () => [voice],
    speak(utterance) {
      current = utterance;
      spoken.push(utterance);
      utterance.onstart();
    },
    cancel() {
      const stopped = current;
      current = undefined;
      stopped?.onerror();
    },
  },
});

window.fakeVoice = {
  saying: () => current && { text: current.text, rate: current.rate },
  finish() {
    const finished = current;
    current = undefined;
    finished.onend();
  },
  sendLateDone: () => spoken.at(-1).onend(),
};
