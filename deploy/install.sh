#!/usr/bin/env bash
# Installs or upgrades Grain Tickets on Debian: sudo bash grain-tickets.run grain.example.com
# `npm run build:installer` puts the program's archive after this script's last line.
set -euo pipefail
umask 022
export PATH=/usr/local/bin:/usr/sbin:/usr/bin:/sbin:/bin

readonly HOME_DIR=/opt/grain-tickets
readonly SETTINGS=/etc/grain-tickets.env
readonly UNIT=/etc/systemd/system/grain-tickets.service
readonly CADDYFILE=/etc/caddy/Caddyfile
readonly SITE=/etc/caddy/grain-tickets.caddy
readonly HTTPS_WAIT_SECONDS=90

say() { printf '\n%s\n' "$*"; }
fail() {
  say "$*" >&2
  exit 1
}

setting() { if [ -f $SETTINGS ]; then sed -n "s/^$1=//p" $SETTINGS | tail -n 1 | tr -d "\"'"; fi; }

check_machine() {
  [ "$(id -u)" = 0 ] || fail "Run it with sudo: sudo bash $0 $*"
  { hash apt-get && [ -d /run/systemd/system ]; } 2>/dev/null || fail 'This needs Debian 12 or later, with systemd.'
  exec 9>/run/grain-tickets-install.lock
  flock -n 9 || fail 'Another install is under way. Wait for it to finish.'
}

# Takes a name as people paste it, such as https://Grain.Example.com/
name_in() { sed -E 's|^https?://||; s|/$||' <<<"${1,,}"; }

choose_name() {
  local present
  present=$(name_in "$(setting PUBLIC_URL)")
  name=$(name_in "${1:-$present}")
  [[ $name =~ ^([a-z0-9]([a-z0-9-]*[a-z0-9])?\.)+[a-z][a-z0-9-]+$ ]] ||
    fail "Give the name that points at this machine, as in: sudo bash $0 grain.example.com"
  [ "$name" = "${present:-$name}" ] ||
    fail "This farm is at $present, and each phone keeps its unsent work under that name. Nothing was changed.
To move it, let every phone send its work, change PUBLIC_URL in $SETTINGS, and run this again."
}

# Into a folder of its own, so that the running release is not touched until this one is known to work here.
unpack() {
  say 'Unpacking…'
  mkdir -p $HOME_DIR/releases
  release=$(mktemp -d "$HOME_DIR/releases/$(date +%F)-XXXX")
  trap '[ "$(readlink $HOME_DIR/current)" = "$release" ] || rm -rf "$release"' EXIT
  local last_line
  last_line=$(grep -an -m 1 '^exit # The archive follows' "$0" | cut -d : -f 1)
  tail -n "+$((last_line + 1))" "$0" | tar -xz --no-same-owner --no-same-permissions -C "$release" ||
    fail 'This file is incomplete, or the disk is full. Nothing was changed.'
  chmod 755 "$release"
  (cd "$release" && deploy/node -e "require('better-sqlite3')(':memory:'); require('sharp')") ||
    fail "This file was built for another kind of machine than this one ($(uname -m)). Nothing was changed."
}

add_system_packages() {
  id grain &>/dev/null || useradd --system --shell /usr/sbin/nologin grain
  if hash caddy curl dbus-daemon ss 2>/dev/null; then return; fi
  say 'Installing Caddy, which looks after HTTPS…'
  # A new machine is often still installing its own updates.
  local apt=(apt-get -qq -o DPkg::Lock::Timeout=300 -o Dpkg::Options::=--force-confold)
  "${apt[@]}" update
  DEBIAN_FRONTEND=noninteractive "${apt[@]}" install -y --no-install-recommends caddy ca-certificates curl dbus iproute2 >/dev/null
  systemctl start dbus
}

back_up() {
  [ -f $SETTINGS ] || return 0
  say 'Taking a backup first…'
  "$release/deploy/grain-tickets" backup --skip-empty ||
    fail 'There is no upgrade without a backup. Mend what is said above, and run this again. Nothing was changed.'
}

write_settings() {
  [ -f $SETTINGS ] || install -m 640 -g grain "$release/deploy/grain-tickets.env" $SETTINGS
  [ -n "$(setting PUBLIC_URL)" ] || printf '\nPUBLIC_URL=https://%s\n' "$name" >>$SETTINGS
  port=$(setting PORT)
  port=${port:-8080}
}

answers() { curl -fs --noproxy '*' --max-time 5 -o /dev/null "$@"; }

# There is no time limit, since a large database may be migrating.
comes_up() {
  until answers "http://127.0.0.1:$port/health"; do
    systemctl is-active --quiet grain-tickets || return 1
    [ "$(systemctl show -P NRestarts grain-tickets)" = 0 ] || return 1
    sleep 1
  done
  # The answer may have come from another program that holds the port.
  grep -q "pid=$(systemctl show -P MainPID grain-tickets)," <<<"$(ss -Hltnp "sport = :$port")"
}

# Takes a unit's text, and a release's folder. A server that was set up by hand has no such folder.
switch_to() {
  printf '%s\n' "$1" >$UNIT
  if [ -n "$2" ]; then ln -sfn "$2" $HOME_DIR/current; fi
  ln -sfn $HOME_DIR/current/deploy/grain-tickets /usr/local/bin/
  systemctl daemon-reload
  systemctl enable --quiet grain-tickets
  systemctl reset-failed grain-tickets 2>/dev/null || true
  systemctl restart grain-tickets
  comes_up
}

# Only the program goes back, never the data. A migration is one transaction, so one that fails changes nothing.
start_release() {
  say 'Starting Grain Tickets…'
  local previous previous_unit
  previous_unit=$(cat $UNIT 2>/dev/null || true)
  previous=$(readlink $HOME_DIR/current || true)
  if switch_to "$(cat "$release/deploy/grain-tickets.service")" "$release"; then
    find $HOME_DIR/releases -mindepth 1 -maxdepth 1 ! -path "$release" ! -path "$previous" -exec rm -rf {} +
    return
  fi
  journalctl -u grain-tickets -n 12 -o cat --no-pager >&2
  if [ -n "$previous_unit" ] && switch_to "$previous_unit" "$previous"; then
    fail 'The new release did not start, for the reason above. The one that you had is running again.'
  fi
  fail 'Grain Tickets did not start, for the reason above. Your records and backups are still there.'
}

# Other sites in the Caddyfile stay, and so does a block for this name that someone wrote there.
serve_https() {
  if ! grep -qE "^(https://)?${name//./\\.}[ ,]" $CADDYFILE; then
    sed "s/grain\.example\.com/$name/; s/127\.0\.0\.1:8080 {/127.0.0.1:$port {/" "$release/deploy/Caddyfile" >$SITE
    grep -qxF "import $SITE" $CADDYFILE || printf '\nimport %s\n' $SITE >>$CADDYFILE
  fi
  systemctl enable --quiet caddy
  # A restart also makes Caddy ask again at once for a certificate that it was refused.
  systemctl restart caddy || fail 'Caddy did not start. Another web server may be using port 80 or 443.'

  say "Waiting for the certificate of $name…"
  local deadline=$((SECONDS + HTTPS_WAIT_SECONDS))
  until answers --resolve "$name:443:127.0.0.1" "https://$name/health"; do
    ((SECONDS < deadline)) || fail "Grain Tickets is running, but $name has no certificate yet, so phones cannot use it.
Check that the name points at this machine and that ports 80 and 443 are open. Then run this again."
    sleep 2
  done
}

check_machine "$@"
choose_name "$@"
unpack
add_system_packages
back_up
write_settings
start_release
serve_https
say "Grain Tickets is running at https://$name
If it is new, open it now and create your account. After the first one, people need an invite."
exit # The archive follows
