# From the root of a checkout: docker build -f deploy/Dockerfile -t proximity .
FROM node:24-slim AS build
WORKDIR /source
COPY . .
RUN npm run package && npm install --global --prefix /opt/proximity ./proximity-*.tgz

FROM node:24-slim
COPY --from=build /opt/proximity /usr/local
RUN install -d -o node -g node -m 700 /data
USER node
WORKDIR /data
ENV HOST=0.0.0.0 PORT=3000 DATA_DIR=/data
VOLUME /data
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "process.exit((await fetch(`http://127.0.0.1:${process.env.PORT}/readyz`)).ok ? 0 : 1)"]
ENTRYPOINT ["proximity"]
CMD ["serve"]
