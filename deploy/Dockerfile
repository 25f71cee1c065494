# This image has never been built: the project's machines have no Docker engine.
# From the repository's root: docker build -f deploy/Dockerfile -t grain-tickets .
FROM node:24-bookworm AS build
WORKDIR /source
COPY . .
RUN npm ci && npm pack --pack-destination /tmp
WORKDIR /opt/grain-tickets
RUN npm install /tmp/grain-tickets-*.tgz

FROM node:24-bookworm-slim
COPY --from=build /opt/grain-tickets /opt/grain-tickets
ENV PATH=/opt/grain-tickets/node_modules/.bin:$PATH HOST=0.0.0.0 DATA_DIR=/data
RUN install -d -o node -g node -m 700 /data
USER node
VOLUME /data
EXPOSE 8080
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:8080/health').then(({ ok }) => process.exit(ok ? 0 : 1))"]
ENTRYPOINT ["grain-tickets"]
CMD ["serve"]
