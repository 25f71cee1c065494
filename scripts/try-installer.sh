#!/usr/bin/env bash
# Tries dist/grain-tickets.run as a farm would, on a fresh Debian that systemd boots in a folder:
#   sudo scripts/try-installer.sh FOLDER
# It needs Debian's debootstrap, systemd-container and pebble. The machine has no network but its own loopback,
# where Pebble is the certificate authority, so the packages that the installer asks for are fetched beforehand.
set -euo pipefail

readonly NAME=farm.example.com
readonly PEBBLE=https://127.0.0.1:14000/dir
installer=$(realpath "$(dirname "$0")/../dist/grain-tickets.run")
machine=$(realpath -m "${1:?Give a folder to work in}")/machine
fresh=$(dirname "$machine")/fresh

inside() { nsenter -t "$(pgrep -P "$nspawn" -x systemd)" -a env -i PATH=/usr/local/bin:/usr/sbin:/usr/bin HOME=/root "$@"; }
install_it() { inside bash "/root/${2:-grain-tickets.run}" "$1"; }
check() { printf '\n== %s (at %s s)\n' "$*" "$SECONDS"; }
says() { grep -F -- "$1" || { echo "Expected: $1" >&2 && return 1; }; }
refuses() { if "${@:2}" >"$machine.log" 2>&1; then echo 'It did not refuse' >&2 && return 1; fi && says "$1" <"$machine.log"; }

ask() { inside curl -sS --retry 20 --retry-all-errors --retry-delay 1 "https://$NAME$1" "${@:2}"; }
post() { ask "$1" --json "$2" -H "authorization: Bearer ${token:-}"; }
sign_up() { post /auth/sign-up "{\"email\":\"$1\",\"password\":\"a long enough password\"}"; }
has_farm() { ask /farms -H "authorization: Bearer $token" | says 'North Field'; }

boot() {
  systemd-nspawn -qbD "$machine" --private-network --register=no --keep-unit --link-journal=no --console=passive \
    &>"$machine.console" &
  nspawn=$!
  for _ in {1..120}; do
    if inside systemctl -q is-active multi-user.target 2>/dev/null; then return; fi
    sleep 1
  done
  return 1
}
shut_down() { kill "$nspawn" && { wait "$nspawn" || true; }; }

make_machine() {
  [ -d "$fresh" ] || debootstrap --include=systemd,systemd-sysv,dbus bookworm "$fresh"
  chroot "$fresh" apt-get -qq update
  chroot "$fresh" apt-get -qq install -y --download-only --no-install-recommends caddy ca-certificates curl iproute2
  rm -rf "$machine" && cp -a "$fresh" "$machine"
  cp "$installer" "$(command -v pebble)" "$machine/root/"
  echo "127.0.0.1 localhost $NAME" >"$machine/etc/hosts"

  # Debian's own Caddyfile, with Pebble as the only authority.
  mkdir "$machine/etc/caddy"
  openssl req -x509 -newkey rsa:2048 -nodes -subj /CN=pebble -addext subjectAltName=IP:127.0.0.1 \
    -keyout "$machine/root/pebble.key" -out "$machine/etc/caddy/pebble.crt" 2>/dev/null
  printf '{\ncert_issuer acme {\ndir %s\ntest_dir %s\ntrusted_roots /etc/caddy/pebble.crt\n}\n}\n' $PEBBLE $PEBBLE \
    >"$machine/etc/caddy/Caddyfile"
  dpkg --fsys-tarfile "$machine"/var/cache/apt/archives/caddy_*.deb | tar -xO ./etc/caddy/Caddyfile >>"$machine/etc/caddy/Caddyfile"
}

# Pebble makes a new root at each start, which the machine is then told to trust.
start_pebble() {
  echo '{"pebble": {"listenAddress": "127.0.0.1:14000", "managementListenAddress": "127.0.0.1:15000", "httpPort": 80,
    "tlsPort": 443, "certificate": "/etc/caddy/pebble.crt", "privateKey": "/root/pebble.key"}}' >"$machine/root/pebble.json"
  inside systemd-run -q -E PEBBLE_VA_NOSLEEP=1 -E PEBBLE_WFE_NONCEREJECT=0 /root/pebble -config /root/pebble.json
  nsenter -t "$(pgrep -P "$nspawn" -x systemd)" -n curl -fs --retry 20 --retry-all-errors --retry-delay 1 \
    --cacert "$machine/etc/caddy/pebble.crt" https://127.0.0.1:15000/roots/0 \
    --create-dirs -o "$machine/usr/local/share/ca-certificates/pebble-root.crt"
  chmod -R a+rX "$machine/usr/local/share/ca-certificates"
}

# An installer whose server dies at start.
make_broken_release() {
  mkdir "$machine/root/broken"
  cp -al "$machine$(readlink "$machine/opt/grain-tickets/current")/." "$machine/root/broken"
  sed -i 's/^export {/throw new Error("A broken release");\n&/' "$machine"/root/broken/dist/cli/serve-*.js
  { sed '/^exit # The archive follows/q' "$installer" && tar -cC "$machine/root/broken" . | gzip -1; } >"$machine/root/broken.run"
}

make_machine
trap shut_down EXIT
boot
start_pebble

check 'A slip changes nothing'
refuses 'Give the name' install_it 192.0.2.7
head -c 5000000 "$installer" >"$machine/root/cut.run"
refuses 'incomplete' install_it $NAME cut.run

check 'It installs with no compiler and no Node, and may be run twice'
if inside sh -c 'command -v cc || command -v node'; then exit 1; fi
install_it "https://${NAME^^}/"
install_it $NAME
inside /opt/grain-tickets/current/deploy/node --version | says v24.
ask / | says '<title>Grain Tickets'
inside curl -sI "http://$NAME/" | says "https://$NAME/"

check 'Sign-up closes after the first account'
token=$(sign_up owner@example.com | sed -E 's/.*"token":"([^"]+)".*/\1/')
post /farms '{"name":"North Field"}' | says 'North Field'
sign_up stranger@example.com | says invite_required

check 'An upgrade takes a backup, and keeps the records and the settings'
echo SNAPSHOT_DAYS=30 >>"$machine/etc/grain-tickets.env"
install_it '' | says 'Wrote /var/lib/grain-tickets/snapshots/'
says SNAPSHOT_DAYS=30 <"$machine/etc/grain-tickets.env"
has_farm
refuses "This farm is at $NAME" install_it typo.example.com

check 'A release that does not start gives way to the one before'
make_broken_release
refuses 'running again' install_it $NAME broken.run
has_farm

check 'It is back after a reboot, and takes the daily backup by itself'
shut_down
rm -r "$machine/var/lib/grain-tickets/snapshots"
boot
has_farm
inside timeout 30 sh -c 'until ls /var/lib/grain-tickets/snapshots/*.tar 2>/dev/null; do sleep 1; done'

check 'The backup restores'
inside systemctl stop grain-tickets
inside grain-tickets restore latest --replace | says 'Restored 1 farm'
inside systemctl start grain-tickets
post /auth/sign-in '{"email":"owner@example.com","password":"a long enough password"}' | says '"token"' >/dev/null

check 'It reads a photo'
install -m 644 "$(dirname "$0")/../packages/reader/fixtures/clear-corn.jpg" "$machine/srv/"
inside grain-tickets read /srv/clear-corn.jpg | says 9428688 >/dev/null
check 'All passed'
