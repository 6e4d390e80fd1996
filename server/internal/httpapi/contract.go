package httpapi

import (
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"tenfold/api"
	"tenfold/internal/apperror"
	"tenfold/internal/model"
)

// operationsByRoute maps a result of getRoute to its operation in openapi.yaml.
type operationsByRoute map[string]*routers.Route

func loadOperations() (operationsByRoute, error) {
	document, err := api.LoadDocument()
	if err != nil {
		return nil, err
	}
	operations := operationsByRoute{}
	for path, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			route := method + " " + strings.ReplaceAll(path, "{id}", ":id")
			operations[route] = &routers.Route{Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: operation}
		}
	}
	return operations, nil
}

// authorizeOperation requires a session unless openapi.yaml makes it optional, and the staff role under /staff.
func (h *handler) authorizeOperation(operations operationsByRoute) gin.HandlerFunc {
	return func(c *gin.Context) {
		operation := operations[getRoute(c)]
		token := strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer ")
		if !needsAuthentication(operation.Operation.Security, token) {
			return
		}
		caller, err := h.Auth.Authenticate(c.Request.Context(), token)
		if err != nil {
			writeError(c, err)
			return
		}
		if strings.HasPrefix(operation.Path, "/staff/") && caller.Role != model.RoleStaff {
			writeError(c, apperror.ErrForbidden)
			return
		}
		c.Set(callerKey, caller)
	}
}

// needsAuthentication interprets an operation's security list: absent inherits the required session,
// empty is public, and an empty requirement in the list makes the session optional.
func needsAuthentication(security *openapi3.SecurityRequirements, token string) bool {
	if security == nil {
		return true
	}
	isOptional := slices.ContainsFunc(*security, func(requirement openapi3.SecurityRequirement) bool { return len(requirement) == 0 })
	if isOptional {
		return token != ""
	}
	return len(*security) > 0
}

// validateOperation checks the parameters and body of a request against openapi.yaml.
func validateOperation(operations operationsByRoute) gin.HandlerFunc {
	return func(c *gin.Context) {
		err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
			Request:    c.Request,
			Route:      operations[getRoute(c)],
			PathParams: map[string]string{"id": c.Param("id")},
			Options: &openapi3filter.Options{
				AuthenticationFunc:  openapi3filter.NoopAuthenticationFunc,
				SkipSettingDefaults: true,
				// Without this, the handler decodes the body again and can receive a value that was not validated.
				KeepValidatedValue: true,
				// UploadMedia validates its parts while it reads them.
				ExcludeRequestBody: getRoute(c) == uploadRoute,
			},
		})
		if err != nil {
			writeRequestError(c, err)
		}
	}
}
