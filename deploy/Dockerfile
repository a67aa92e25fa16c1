# This image has never been built.
FROM node:22-slim AS build
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp

FROM node:22-slim
COPY --from=build /tmp/charity-running-tracker-*.tgz /tmp/package.tgz
RUN npm install --global /tmp/package.tgz && rm /tmp/package.tgz
USER node
WORKDIR /home/node
ENV NODE_ENV=production HOST=0.0.0.0
ENTRYPOINT ["charity-running-tracker"]
