#!/usr/bin/env bash
# Writes every clip in assets/audio. Requires flite, espeak-ng and sox. The output is reproducible.
set -euo pipefail

output_directory="$(dirname "$0")/../assets/audio"
work_directory="$(mktemp -d)"
trap 'rm -r "$work_directory"' EXIT

# 16-bit PCM WAV is valid as an iOS notification sound. -D disables dither, which is random.
format=(-r 16000 -c 1 -b 16)
voice_rms_db=-21
tone_peak_db=-12
# A phrase starts with its tone, and waits for the tone's attack to pass.
phrase_delay_sec=0.45

# synthesize_speech LOCALE TEXT FILE: trimmed, filtered, faded and at the common level.
synthesize_speech() {
  local raw="$work_directory/raw.wav" filtered="$work_directory/filtered.wav"
  case "$1" in
    en) flite -voice slt --setf duration_stretch=1.1 -t "$2" -o "$raw" ;;
    pt-PT) espeak-ng -v pt+f2 -s 150 -p 45 -w "$raw" "$2" ;;
  esac
  # The leading threshold is the lower one: the "th" of "three" is quieter than a word's decay.
  sox -D "$raw" "${format[@]}" "$filtered" gain -6 highpass 100 treble -4 4000 \
    silence 1 0.001 0.1% reverse silence 1 0.01 0.3% fade h 0.04 reverse fade h 0.01
  local rms_db
  rms_db="$(sox "$filtered" -n stats 2>&1 | awk '/RMS lev dB/ { print $4 }')"
  sox -D "$filtered" "$3" gain "$(awk "BEGIN { print $voice_rms_db - ($rms_db) }")"
}

# write_phrase LOCALE NAME TEXT [DURATION_SEC]
# DURATION_SEC pads a clip until just after the next cue starts (NAME_DELAYS_MS in
# lib/player/cues.ts), so that the music does not swell between the two.
write_phrase() {
  local speech="$work_directory/speech.wav" padding=()
  synthesize_speech "$1" "$3" "$speech"
  [[ -n "${4:-}" ]] && padding=(pad 0 "$4" trim 0 "$4")
  sox -V1 -D "$speech" "$output_directory/$1/$2.wav" pad "$phrase_delay_sec" "${padding[@]}"
}

# write_countdown LOCALE WORD WORD WORD: one word a second, padded past the transition tone's start.
write_countdown() {
  local locale="$1" parts=() word
  shift
  for word in "$@"; do
    parts+=("$work_directory/word-${#parts[@]}.wav")
    synthesize_speech "$locale" "$word" "$work_directory/speech.wav"
    sox -V1 -D "$work_directory/speech.wav" "${parts[-1]}" pad 0 1 trim 0 1
  done
  sox -D "${parts[@]}" "$output_directory/$locale/countdown.wav" pad 0 0.3
}

# write_tone NAME FREQUENCY_HZ...: bell-like notes, 0.16 s apart, each with a soft second harmonic.
write_tone() {
  local name="$1" notes=() frequency_hz
  shift
  for frequency_hz in "$@"; do
    local delay_sec
    delay_sec="$(awk "BEGIN { print ${#notes[@]} * 0.16 }")"
    notes+=("$work_directory/note-${#notes[@]}.wav")
    sox -D -n "${format[@]}" "${notes[-1]}" synth 0.9 sine "$frequency_hz" sine $((frequency_hz * 2)) \
      remix 1v0.6,2v0.08 fade h 0.015 fade t 0 0.9 0.88 fade t 0 0.9 0.88 fade t 0 0.9 0.88 pad "$delay_sec"
  done
  sox -D -m "${notes[@]}" "$output_directory/$name.wav" gain -n "$tone_peak_db"
}

mkdir -p "$output_directory"/{en,pt-PT}

# An Android resource name, which a notification sound needs, cannot contain a hyphen.
write_tone start_tone 523 784
write_tone transition_tone 659 523
write_tone finish_tone 523 659 784 1047
sox -D -n -r 8000 -c 1 -b 16 "$output_directory/silence.wav" trim 0 2.5

write_countdown en 'Three.' 'Two.' 'One.'
write_phrase en get-ready 'Get ready.' 1.9
write_phrase en to-floor 'Move down to the mat, slowly.' 3.0
write_phrase en to-chair 'Come up to the chair, slowly.' 3.0
write_phrase en switch-sides 'Switch sides.'
write_phrase en rest 'Time to rest.'
write_phrase en finish 'Session complete. Well done.'

write_countdown pt-PT 'Três.' 'Dois.' 'Um.'
write_phrase pt-PT get-ready 'Prepare-se.' 1.9
write_phrase pt-PT to-floor 'Desça devagar para o tapete.' 3.0
write_phrase pt-PT to-chair 'Volte devagar para a cadeira.' 3.0
write_phrase pt-PT switch-sides 'Mude de lado.'
write_phrase pt-PT rest 'Hora de descansar.'
write_phrase pt-PT finish 'Treino concluído. Muito bem.'
