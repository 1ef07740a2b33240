// Package openapi holds the models, routes and specification generated from openapi.yaml.
package openapi

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml
