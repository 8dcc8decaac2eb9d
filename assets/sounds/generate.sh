#!/bin/sh
# Synthesizes the call sounds with ffmpeg. react-native-incall-manager requires these file names.
set -eu
cd "$(dirname "$0")"

# Prints the expression of a marimba-like note. Arguments: start in seconds, frequency in Hz.
format_note() {
  age="max(t-$1,0)"
  printf '+min(%s*200,1)*(sin(2*PI*%s*%s)*exp(-5*%s)+0.25*sin(8*PI*%s*%s)*exp(-18*%s))' \
    "$age" "$2" "$age" "$age" "$2" "$age" "$age"
}

# Arguments: output file, duration in seconds, gain, then the start and frequency of each note.
render_sound() {
  output_file=$1 duration=$2 gain=$3 expression=0
  shift 3
  while [ $# -gt 0 ]; do
    expression="$expression$(format_note "$1" "$2")"
    shift 2
  done
  ffmpeg -loglevel error -y -f lavfi -i "aevalsrc='$gain*($expression)':d=$duration" \
    -b:a 64k "$output_file"
}

render_sound incallmanager_ringtone.mp3 3.2 0.42 \
  0 659.3 0.16 830.6 0.32 987.8 0.48 1318.5 0.96 1108.7 1.12 987.8 1.28 830.6 1.52 987.8
render_sound incallmanager_ringback.mp3 3 0.25 0 440 0.3 554.4
