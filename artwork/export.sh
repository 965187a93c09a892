#!/usr/bin/env bash
# Exports the SVG files in this directory to the PNG files of the app and both native projects.
# Requires rsvg-convert (librsvg 2.52 or later).
set -euo pipefail
cd "$(dirname "$0")"

readonly app_images=../src/assets/images
readonly android_resources=../android/app/src/main/res
readonly ios_assets=../ios/Playlode/Images.xcassets

export_image() {
  local source_file=$1 width=$2 output_file=$3
  rsvg-convert --width "$width" --output "$output_file" "$source_file"
}

# Centres a square image of image_size pixels on a transparent page of page_size pixels.
export_padded_image() {
  local source_file=$1 image_size=$2 page_size=$3 output_file=$4
  local margin=$(((page_size - image_size) / 2))
  rsvg-convert --width "$image_size" --height "$image_size" \
    --page-width "$page_size" --page-height "$page_size" --left "$margin" --top "$margin" \
    --output "$output_file" "$source_file"
}

# width is three times the largest size, in points, at which the app shows the images.
export_app_images() {
  local width=$1 source_file
  for source_file in "${@:2}"; do
    export_image "$source_file" "$width" "$app_images/${source_file%.svg}.png"
  done
}

# Each size is written as dp * dpi / 160, Android's conversion from dp to pixels.
export_android_images() {
  local density=$1 dpi=$2
  local mipmap=$android_resources/mipmap-$density drawable=$android_resources/drawable-$density
  local layer_size=$((108 * dpi / 160)) logo_size=$((52 * dpi / 160))
  mkdir -p "$mipmap" "$drawable"
  export_image app-icon.svg $((48 * dpi / 160)) "$mipmap/ic_launcher.png"
  export_image app-icon-background.svg $layer_size "$mipmap/ic_launcher_background.png"
  export_padded_image logo-mark.svg $logo_size $layer_size "$mipmap/ic_launcher_foreground.png"
  export_padded_image logo-silhouette.svg $logo_size $layer_size \
    "$mipmap/ic_launcher_monochrome.png"
  export_image logo-silhouette.svg $((24 * dpi / 160)) "$drawable/ic_notification.png"
  export_padded_image logo-mark.svg $((128 * dpi / 160)) $((288 * dpi / 160)) \
    "$drawable/launch_logo.png"
}

export_app_images 288 flame.svg ticket.svg xp-coin.svg
export_app_images 312 avatar-*.svg
export_app_images 384 logo-mark.svg
export_app_images 480 gift.svg parachute.svg speech-bubbles.svg cracked-gem.svg offline-cloud.svg trophy.svg
export_app_images 720 crystal-cluster.svg
export_app_images 1170 cover-*.svg

export_android_images mdpi 160
export_android_images hdpi 240
export_android_images xhdpi 320
export_android_images xxhdpi 480
export_android_images xxxhdpi 640

export_image app-icon.svg 1024 "$ios_assets/AppIcon.appiconset/AppIcon.png"
export_image logo-mark.svg 256 "$ios_assets/LaunchLogo.imageset/LaunchLogo@2x.png"
export_image logo-mark.svg 384 "$ios_assets/LaunchLogo.imageset/LaunchLogo@3x.png"
